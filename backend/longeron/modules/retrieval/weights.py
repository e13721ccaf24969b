"""The weights of the two linear models. `python -m benchmarks.assistant.fit` prints them."""

from longeron.modules.retrieval.features import Features

RANKING_WEIGHTS = Features(
    bm25_score=3.1,
    passage_coverage=1.1,
    literal_coverage=1.2,
    heading_coverage=1.3,
    passage_adjacency=1.1,
    sentence_coverage=-0.4,
    local_coverage=2.1,
    exclusive_coverage=0.0,
    detail_coverage=1.0,
    bank_answer_coverage=0.6,
    bank_passage_coverage=0.2,
    sample_coverage=3.3,
    sample_similarity=3.0,
    sample_answer_similarity=1.1,
    starts_sample_answer=0.4,
    subject_coverage=1.3,
    sentence_adjacency=0.5,
    has_answer_wording=1.0,
    lacks_requested_value=-1.6,
    added_sentence_coverage=0.5,
    added_subject_coverage=0.7,
    has_unknown_topic=0.0,
    has_trade_term=0.2,
    has_off_topic_term=0.0,
    matched_weight=0.8,
)
SUPPORT_WEIGHTS = Features(
    passage_coverage=1.7,
    heading_coverage=0.7,
    passage_adjacency=1.6,
    local_coverage=1.5,
    sample_answer_similarity=2.2,
    subject_coverage=1.2,
    has_unknown_topic=-1.6,
    has_trade_term=1.1,
    has_off_topic_term=-1.5,
    matched_weight=3.0,
)
SUPPORT_BIAS = -4.6
