def set_exam_date(user, area, exam_date):
    return user.patch("/account", json={"examDates": [{"area": area, "date": exam_date}]})


def test_target_areas_are_stored_once_in_test_order(user):
    user.patch("/account", json={"targetAreas": ["P", "G", "P"]})

    assert user.get("/account").json["targetAreas"] == ["G", "P"]


def test_exam_date_may_be_today_in_users_time_zone(create_user, set_time):
    set_time("2027-01-08T22:00:00-08:00")
    user = create_user(timezone="America/Los_Angeles")

    account = set_exam_date(user, "G", "2027-01-08").json

    assert account["examDates"] == [{"area": "G", "date": "2027-01-08"}]


def test_past_exam_date_is_refused(create_user, set_time):
    set_time("2027-01-09T12:00:00-06:00")

    assert set_exam_date(create_user(), "G", "2027-01-08").json["code"] == "exam_date_out_of_range"


def test_unchanged_exam_date_is_accepted_after_it_passes(create_user, set_time):
    set_time("2027-01-09T12:00:00-06:00")
    user = create_user()
    set_exam_date(user, "G", "2027-01-10")
    set_time("2027-01-12T12:00:00-06:00")

    assert set_exam_date(user, "G", "2027-01-10").status_code == 200


def test_null_exam_date_removes_only_that_area(create_user, set_time):
    set_time("2027-01-09T12:00:00-06:00")
    user = create_user()
    set_exam_date(user, "G", "2027-02-01")
    set_exam_date(user, "A", "2027-03-01")

    account = set_exam_date(user, "G", None).json

    assert account["examDates"] == [{"area": "A", "date": "2027-03-01"}]


def test_lapsed_premium_plan_reads_as_free(premium_user, execute_sql):
    execute_sql("UPDATE users SET plan_expires_at = '2020-01-01'")

    assert premium_user.get("/account").json["plan"] == "free"
