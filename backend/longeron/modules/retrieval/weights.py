"""The weights of the two linear models. `python -m benchmarks.assistant.fit` prints them."""

from longeron.modules.retrieval.features import Features

RANKING_WEIGHTS = Features(
    bm25_score=2.3,
    passage_coverage=1.0,
    heading_coverage=1.6,
    mean_coverage=0.9,
    passage_adjacency=1.1,
    sentence_coverage=1.2,
    local_coverage=3.7,
    exclusive_coverage=0.7,
    bank_answer_coverage=1.6,
    subject_coverage=0.6,
    predicate_coverage=1.0,
    sentence_adjacency=0.9,
    has_answer_wording=0.8,
    worded_coverage=0.4,
    lacks_requested_value=-2.1,
    added_sentence_coverage=0.4,
    added_subject_coverage=1.5,
    opening_coverage=0.2,
    unknown_share=-0.0,
    matched_weight=0.3,
)
SUPPORT_WEIGHTS = Features(
    passage_coverage=2.3,
    heading_coverage=1.7,
    passage_adjacency=0.7,
    sentence_coverage=1.5,
    local_coverage=1.7,
    subject_coverage=0.9,
    worded_coverage=1.1,
    lacks_requested_value=-1.3,
    unknown_share=-1.0,
    matched_weight=2.2,
)
SUPPORT_BIAS = -5.3
