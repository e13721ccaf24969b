"""The weights of the two linear models. `python -m benchmarks.assistant.fit` prints them."""

from longeron.modules.retrieval.features import Features

RANKING_WEIGHTS = Features(
    bm25_score=2.8,
    passage_coverage=1.7,
    heading_coverage=0.3,
    mean_coverage=1.0,
    passage_adjacency=1.4,
    sentence_coverage=0.7,
    local_coverage=1.9,
    exclusive_coverage=1.6,
    bank_answer_coverage=1.0,
    sample_similarity=0.9,
    typed_sample_similarity=2.8,
    sample_answer_similarity=3.7,
    subject_coverage=0.4,
    predicate_coverage=0.5,
    sentence_adjacency=0.5,
    has_answer_wording=1.2,
    lacks_requested_value=-1.3,
    added_sentence_coverage=0.8,
    added_subject_coverage=0.3,
    opening_coverage=0.2,
    has_unknown_topic=-0.0,
    matched_weight=1.4,
)
SUPPORT_WEIGHTS = Features(
    passage_coverage=1.8,
    heading_coverage=0.5,
    passage_adjacency=1.2,
    sentence_coverage=0.3,
    local_coverage=1.1,
    sample_answer_similarity=3.9,
    subject_coverage=0.9,
    lacks_requested_value=-1.8,
    has_unknown_topic=-1.4,
    matched_weight=3.4,
)
SUPPORT_BIAS = -4.8
