"""The user-facing text and rule links of the built-in steps."""

from dataclasses import dataclass

from longeron.core.areas import Area
from longeron.modules.certification.records import EligibilityBasis, Profile

_CFR_URL = "https://www.ecfr.gov/current/title-14/section-"
_CIRCULAR_URL = "https://www.faa.gov/documentLibrary/media/Advisory_Circular/AC_65-30B_CHG_1.pdf"


@dataclass(frozen=True)
class Rule:
    citation: str
    title: str
    url: str


@dataclass(frozen=True)
class Guidance:
    label: str
    explanation: str | None = None
    rules: tuple[Rule, ...] = ()
    # A few words that precede the status in the checklist, such as "30 months".
    summary: str | None = None


def _cite_regulation(section: str, title: str) -> Rule:
    return Rule(f"14 CFR {section}", title, f"{_CFR_URL}{section}")


def _cite_circular(paragraph: str, title: str, pdf_page: int) -> Rule:
    return Rule(f"AC 65-30B, paragraph {paragraph}", title, f"{_CIRCULAR_URL}#page={pdf_page}")


_ELIGIBILITY_RULE = _cite_regulation("65.71", "Eligibility and the 24 months")
_KNOWLEDGE_RULE = _cite_regulation("65.75", "Knowledge requirements")
_EXPERIENCE_RULE = _cite_regulation("65.77", "Experience requirements")
_SKILL_RULE = _cite_regulation("65.79", "Skill requirements")
_EARLY_TESTING_RULE = _cite_regulation("65.80", "Testing before graduation")
_CIVIL_RULE = _cite_circular("11.5", "Proving civilian experience", 8)
_MILITARY_RULE = _cite_circular("11.6", "Proving military experience", 9)
_FORM_RULE = _cite_circular("11.8", "Who signs Form 8610-2", 11)

ELIGIBILITY = Guidance(
    "Eligibility",
    "You need to read, write, speak and understand English, and be 18 or older when the "
    "certificate is issued. You can take the tests before you turn 18.",
    (_ELIGIBILITY_RULE,),
)
GENERAL_CURRICULUM = Guidance(
    "General coursework",
    "Once you finish the General part of your program, ask the school for a dated completion "
    "document. With it you can take the General written test before you graduate. Schools "
    "don’t have to issue one; without it, you test after graduation.",
    (_KNOWLEDGE_RULE,),
)


def describe_experience(profile: Profile, month_count: int) -> Guidance:
    months = f"{month_count} months"
    if profile.qualifies_by_school:
        explanation = (
            "Graduating from an FAA-certificated (Part 147) school meets the experience "
            "requirement. Keep the document that shows your curriculum and graduation date: "
            "the testing center and your examiner both ask for it."
        )
        return Guidance("Graduation", explanation, (_EXPERIENCE_RULE,), "Part 147 school")
    if profile.qualifies_by_jsamtcc:
        explanation = (
            "Your JSAMTCC Certificate of Eligibility meets the experience requirement for the "
            "ratings printed on it. Bring the original to every test."
        )
        return Guidance("Military experience", explanation, (_MILITARY_RULE,), "JSAMTCC")
    if profile.eligibility_basis is EligibilityBasis.MILITARY:
        explanation = (
            f"You need {months} in a specialty that the FAA credits, not counting time in "
            "training. Gather your DD Form 214, or a letter from your unit that says what you "
            "worked on, where and for how long. An FAA inspector decides what counts."
        )
        rules = (_EXPERIENCE_RULE, _MILITARY_RULE)
        return Guidance("Military experience", explanation, rules, months)
    if profile.eligibility_basis is EligibilityBasis.WORK_EXPERIENCE:
        explanation = (
            "One rating takes 18 months of hands-on work in that field. Both take 30 months of "
            "airframe and powerplant work together. A month is about 160 hours. Have a "
            "certificated mechanic sign your records. An FAA inspector decides what counts."
        )
        return Guidance("Experience", explanation, (_EXPERIENCE_RULE, _CIVIL_RULE), months)
    explanation = (
        f"Either graduate from an FAA-certificated (Part 147) school, or document {months} of "
        "civilian or military maintenance work."
    )
    return Guidance("School or experience", explanation, (_EXPERIENCE_RULE,))


def describe_authorization(profile: Profile) -> Guidance:
    if profile.eligibility_basis is None:
        signature = (
            "An FAA inspector must sign them, unless you graduated from a Part 147 school or "
            "hold a JSAMTCC Certificate of Eligibility."
        )
    elif profile.needs_inspector_signature:
        signature = (
            "Take them and your experience records to a Flight Standards office. An inspector’s "
            "signature in block V authorizes you to test. Keep both originals."
        )
    else:
        document = "graduation document" if profile.qualifies_by_school else "JSAMTCC certificate"
        signature = f"You need no inspector’s signature: your {document} authorizes you to test."
    explanation = (
        f"Fill in two copies of FAA Form 8610-2. {signature} "
        "Register in IACRA before you book your first written test."
    )
    return Guidance("Authorization to test", explanation, (_FORM_RULE,), "Form 8610-2")


def describe_written_test(profile: Profile, area: Area) -> Guidance:
    explanation = (
        "A pass is good for 24 calendar months after the month you took the test. Keep your "
        "test report: your examiner needs it for the oral and practical."
    )
    if profile.held_rating:
        explanation += " You don’t retake General to add a rating."
    return Guidance(f"{area.label} written test", explanation, (_KNOWLEDGE_RULE, _ELIGIBILITY_RULE))


def describe_oral_tests(profile: Profile) -> Guidance:
    explanation = (
        "A Designated Mechanic Examiner questions you, with no references allowed. Expect the "
        "topics behind the codes on your written test reports."
    )
    return _describe_skill_tests(profile, "Oral tests", explanation)


def describe_practical_tests(profile: Profile) -> Guidance:
    explanation = (
        "You carry out hands-on projects for the examiner. Finish them before your first "
        "written test report expires, or you must pass that written test again."
    )
    return _describe_skill_tests(profile, "Practical tests", explanation)


def _describe_skill_tests(profile: Profile, label: str, explanation: str) -> Guidance:
    if not profile.qualifies_by_school:
        return Guidance(label, explanation, (_SKILL_RULE,))
    early_testing = (
        "You can test during your final subjects, ahead of the written tests, if your school "
        "and the FAA both sign your Form 8610-2."
    )
    return Guidance(label, f"{explanation} {early_testing}", (_SKILL_RULE, _EARLY_TESTING_RULE))
