import pytest

from longeron.core.areas import Area
from longeron.modules.certification.acs_codes import ParsedCodes, parse_acs_codes


@pytest.mark.parametrize(
    "text",
    [
        "AM.II.A.K1, AM.II.L.K2",
        "am.ii.a.k1 Am.Ii.l.K2",
        "  AM.II.A.K1\r\n\r\nAM.II.L.K2\n",
        "AM.II.A.K1;\tAM.II.L.K2.",
        "• AM.II.A.K1\n- AM.II.L.K2",
        "AM.II.A.K1\u00a0\u200bAM.II.L.K2",
        "AM. II. A. K1, AM-II-L-K02",
        "II.A.K1 2.L.K2",
        "AM.ll.A.K1 AM.11.L.K2",
        "AM.II.A.K1 AM.II.L.K2 am.ii.a.k1",
    ],
)
def test_typed_and_pasted_codes_are_normalized(catalog, text):
    parsed = parse_acs_codes(text, Area.AIRFRAME, catalog)

    assert parsed == ParsedCodes(["AM.II.A.K1", "AM.II.L.K2"], [], [])


@pytest.mark.parametrize("change_case", [str.upper, str.lower])
def test_every_code_of_the_acs_is_recognized(catalog, change_case):
    codes = list(catalog.subtopic_by_acs_code)

    parsed = parse_acs_codes(change_case(" ".join(codes)), Area.GENERAL, catalog)

    assert sorted(parsed.valid_codes + parsed.other_test_codes) == sorted(codes)


@pytest.mark.parametrize("text", ["AM.I.A.K99", "AM.IV.A.K1", "PA.I.A.K1", "AM.I.A", "AMG031"])
def test_unknown_code_is_reported_whole(catalog, text):
    assert parse_acs_codes(text, Area.GENERAL, catalog) == ParsedCodes([], [text], [])


def test_check_classifies_each_code(user, catalog):
    body = {"area": "G", "text": "am.i.a.k7A AM.II.A.K1 AM.I.Z.K1"}

    assert user.post("/acs-codes/check", json=body).json == {
        "validCodes": [
            {
                "code": "AM.I.A.K7a",
                "subtopic": "AM.I.A",
                "subtopicTitle": catalog.subtopics["AM.I.A"].title,
            }
        ],
        "otherTestCodes": ["AM.II.A.K1"],
        "unknownCodes": ["AM.I.Z.K1"],
    }
