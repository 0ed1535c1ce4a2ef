ENUM_NAMES = {
    "CaseDecision": "moderation.models.CaseDecision",
    "CaseState": "moderation.models.CaseState",
    "FlagState": "moderation.models.FlagState",
    "FlagTargetType": "moderation.models.FlagTargetType",
    "SubmissionDecision": "moderation.models.SubmissionDecision",
    "SubmissionState": "moderation.models.SubmissionState",
}
