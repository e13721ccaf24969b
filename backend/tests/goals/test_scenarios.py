"""The advice for typical learners. `pytest -rP` prints it."""

from tests.support.certification import record_result, set_exam_date, update_item, update_profile
from tests.support.experience_log import add_entry
from tests.support.goals import (
    HYDRAULICS,
    accept_card,
    answer_questions,
    build_results,
    dismiss_card,
    get_date,
    get_evening,
    list_cards,
    list_kinds,
    recommend,
    update_account,
)
from tests.support.practice import answer_session, start_session

MISSED_CODES = "AM.II.A.K1 AM.II.E.K2 AM.II.F.K1 AM.II.F.K3 AM.II.H.K4 AM.II.K.K2"


def read_advice(user):
    advice = recommend(user)
    print(advice["summary"])
    for card in advice["recommendations"]:
        print(f"- [{card['headline']}] {card['text']}\n  {card['reason']}")
        print(f"  {card['sessionCount']} sessions, {card['minutes']} min, +{card['expectedGain']}")
        print("  " + "; ".join(f"{row['label']}: {row['value']}" for row in card["evidence"]))
    return advice


def mark_graduated(user):
    update_profile(user, eligibilityBasis="school")
    update_item(user, "experience", status="done")


def test_new_user_is_sent_to_the_diagnostic(create_student):
    advice = read_advice(create_student())

    assert list_kinds(advice)[:2] == ["take_diagnostic", "complete_sessions"]


def test_weak_subject_comes_first_ten_days_before_the_exam(student):
    mark_graduated(student)
    set_exam_date(student, "A", get_date(10))

    first_card = read_advice(student)["recommendations"][0]

    assert first_card["subtopic"] == HYDRAULICS
    assert first_card["reason"] == (
        "You got 4 of your last 11 right, and it’s your weakest Airframe subject."
    )


def test_free_user_without_sessions_on_friday_gets_goals_after_the_reset(
    student, catalog, set_time
):
    for _ in range(3):
        answer_session(student, catalog, start_session(student))
    set_time(get_evening(4))

    advice = read_advice(student)

    study_cards = [card for card in advice["recommendations"] if card["sessionCount"]]
    assert {card["startsOn"] for card in study_cards} == {get_date(7)}
    assert "Monday" in advice["summary"]


def test_likely_pass_without_a_date_is_told_to_book(create_student, catalog):
    user = create_student(build_results(catalog, "G", "1111011111"))
    mark_graduated(user)

    first_card = read_advice(user)["recommendations"][0]

    assert (first_card["kind"], first_card["area"]) == ("schedule_exam", "G")


def test_unlikely_pass_three_days_before_the_exam_is_told_to_consider_moving(
    create_student, catalog
):
    user = create_student(build_results(catalog, "P", "010010"))
    mark_graduated(user)
    set_exam_date(user, "P", get_date(3))

    cards = read_advice(user)["recommendations"]

    assert cards[0]["kind"] == "reschedule_exam"
    assert {card["area"] for card in cards} == {"P"}


def test_mastery_from_repeats_leads_to_new_questions_and_no_booking(
    create_student, catalog, set_time
):
    user = create_student(build_results(catalog, "G", "010"), plan="premium")
    mark_graduated(user)
    for week in range(1, 5):
        set_time(get_evening(7 * week))
        answer_questions(user, catalog, build_results(catalog, "G", "111"))

    advice = read_advice(user)

    assert "repeats" in advice["summary"]
    assert "repeats" in advice["recommendations"][0]["reason"]
    assert "schedule_exam" not in list_kinds(advice)


def test_user_back_after_three_weeks_eases_back_in(student, set_time):
    set_time(get_evening(20))

    first_card = read_advice(student)["recommendations"][0]

    assert first_card["kind"] == "complete_sessions"
    assert "21 days ago" in first_card["reason"]


def test_apprentice_who_may_not_test_is_sent_to_the_log(create_student, catalog):
    user = create_student(build_results(catalog, "G", "1111011111"))
    update_profile(user, eligibilityBasis="work_experience", priorExperienceMonths=14)
    for day_offset in range(-6, 0):
        supervisor = "R. Vega" if day_offset < -4 else None
        add_entry(user, date=get_date(day_offset), hours=7.5, supervisor=supervisor)

    kinds = list_kinds(read_advice(user))

    assert "log_experience" in kinds
    assert "schedule_exam" not in kinds


def test_fail_last_week_leads_to_the_test_report(student):
    mark_graduated(student)
    record_result(
        student, "A", get_date(-6), is_passed=False, score=66, missedAcsCodes=MISSED_CODES
    )

    advice = read_advice(student)

    assert list_kinds(advice)[0] == "review_test_report"
    assert "Feb 5" in advice["summary"]


def test_all_writtens_passed_leads_to_the_report_and_the_oral(student):
    mark_graduated(student)
    record_result(student, "G", get_date(-60))
    record_result(student, "A", get_date(-30), score=84, missedAcsCodes=MISSED_CODES)
    record_result(student, "P", get_date(-5))

    advice = read_advice(student)

    assert set(list_kinds(advice)) == {"review_test_report", "complete_checklist_item"}
    assert any("oral" in card["text"] for card in advice["recommendations"])


def test_22_months_after_the_first_pass_the_deadline_comes_first(student):
    mark_graduated(student)
    record_result(student, "G", "2025-03-10")
    record_result(student, "P", "2025-09-02")

    advice = read_advice(student)

    assert "Mar 31" in advice["summary"]
    assert advice["recommendations"][0]["text"].startswith("Book and take your Airframe test")


def test_mechanic_adding_a_rating_studies_only_that_rating(create_student):
    user = create_student()
    update_profile(
        user, eligibilityBasis="work_experience", heldRating="A", priorExperienceMonths=18
    )

    advice = read_advice(user)

    assert {card["area"] for card in advice["recommendations"]} - {None} == {"P"}
    assert "take_diagnostic" not in list_kinds(advice)


def test_kind_dismissed_three_times_gives_way_to_others(student):
    for _ in range(3):
        dismiss_card(student, list_cards(student, "practice_subtopic")[0])

    kinds = list_kinds(read_advice(student))

    assert "practice_subtopic" not in kinds
    assert "review_missed_questions" in kinds


def test_three_open_goals_that_fill_the_week_get_no_more(student):
    update_account(student, weeklyGoal=3)
    cards = list_cards(student)
    for card in cards:
        accept_card(student, card)

    advice = read_advice(student)

    assert (len(cards), advice["recommendations"]) == (3, [])
    assert advice["summary"].endswith("You’re on track; finish your open goals.")
