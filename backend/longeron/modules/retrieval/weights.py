"""The weights of the two linear models. `python -m benchmarks.assistant.fit` prints them."""

from longeron.modules.retrieval.features import Features

RANKING_WEIGHTS = Features(
    bm25_score=2.5,
    passage_coverage=1.4,
    heading_coverage=0.4,
    passage_adjacency=1.1,
    sentence_coverage=-0.4,
    local_coverage=1.9,
    exclusive_coverage=0.7,
    bank_answer_coverage=0.7,
    sample_coverage=3.8,
    sample_similarity=2.8,
    sample_answer_similarity=3.5,
    subject_coverage=1.1,
    sentence_adjacency=0.3,
    has_answer_wording=1.3,
    lacks_requested_value=-1.4,
    added_sentence_coverage=0.9,
    added_subject_coverage=0.2,
    has_unknown_topic=-0.0,
    has_trade_term=0.3,
    matched_weight=1.0,
)
SUPPORT_WEIGHTS = Features(
    passage_coverage=2.2,
    heading_coverage=0.7,
    passage_adjacency=1.3,
    local_coverage=0.9,
    sample_answer_similarity=3.6,
    subject_coverage=0.3,
    has_unknown_topic=-1.7,
    has_trade_term=0.9,
    matched_weight=3.3,
)
SUPPORT_BIAS = -5.1
