"""The weights of the two linear models. `python -m benchmarks.assistant.fit` prints them."""

from longeron.modules.retrieval.features import Features

RANKING_WEIGHTS = Features(
    bm25_score=2.8,
    passage_coverage=1.6,
    heading_coverage=1.3,
    mean_coverage=0.6,
    passage_adjacency=0.8,
    sentence_coverage=1.6,
    local_coverage=4.1,
    bank_answer_coverage=2.0,
    subject_coverage=0.7,
    predicate_coverage=1.2,
    has_answer_wording=0.6,
    worded_coverage=0.8,
    lacks_requested_value=-2.3,
    added_sentence_coverage=0.6,
    added_subject_coverage=1.3,
    opening_coverage=0.2,
    unknown_share=-0.0,
    matched_weight=0.9,
)
SUPPORT_WEIGHTS = Features(
    passage_coverage=2.2,
    heading_coverage=1.9,
    passage_adjacency=0.3,
    sentence_coverage=1.4,
    local_coverage=2.3,
    subject_coverage=1.2,
    worded_coverage=0.5,
    lacks_requested_value=-0.7,
    unknown_share=-1.3,
    matched_weight=2.4,
)
SUPPORT_BIAS = -5.6
