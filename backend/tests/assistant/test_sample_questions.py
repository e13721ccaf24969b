from longeron.modules.retrieval.samples import read_sample_questions
from longeron.modules.retrieval.service import get_indexes


def test_every_sample_question_refers_to_sentences_of_a_shipped_note(app, catalog):
    with app.app_context():
        entries = get_indexes(catalog)[0].entries

    sample_counts = {entry.passage.id: len(entry.samples) for entry in entries if entry.samples}

    assert sample_counts == {key: len(group) for key, group in read_sample_questions().items()}
