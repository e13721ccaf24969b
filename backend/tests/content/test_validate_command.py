import pytest


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"correct_index": 3}, "correct_index: Input should be less than or equal to 2"),
        ({"correct_index": 0}, "Value error, choice_explanations must be null at correct_index 0"),
        ({"acs_code": "AM.II.F.K1"}, "acs_code AM.II.F.K1 is not an element of subtopic AM.I.A"),
        ({"source_id": "absent"}, "source_id absent does not exist"),
        ({"figure": "a.svg", "figure_description": "A circuit."}, "figure a.svg does not exist"),
        ({"explanation": "Choice B is right."}, "'Choice B' depends on the choice order"),
    ],
)
def test_fault_is_reported_with_file_and_id(run_content_command, overrides, expected_message):
    result = run_content_command("validate", overrides)

    assert result.exit_code == 1
    assert f"AM.I.A.yaml: sample-1: {expected_message}" in result.output


def test_duplicate_id_is_reported(run_content_command):
    result = run_content_command("validate", {"stem": "First?"}, {"stem": "Second?"})

    assert "sample-1: id duplicates sample-1" in result.output


def test_stems_that_differ_only_in_case_and_punctuation_are_duplicates(run_content_command):
    result = run_content_command("validate", {"stem": "Why?"}, {"id": "sample-2", "stem": "why"})

    assert "sample-2: stem duplicates sample-1" in result.output


def test_figure_with_text_anchor_is_reported(run_content_command, tmp_path):
    (tmp_path / "figures").mkdir()
    svg = '<svg viewBox="0 0 10 10"><text text-anchor="middle">A</text></svg>'
    (tmp_path / "figures/a.svg").write_text(svg)

    result = run_content_command("validate", {})

    assert "iOS ignores text-anchor" in result.output
