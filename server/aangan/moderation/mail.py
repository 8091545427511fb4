"""The plain-text mail that tells the grievance officer about a report."""

from aangan.chat.schemas import MessageResponse
from aangan.clock import INDIA_TIME_ZONE
from aangan.models import Report
from aangan.moderation.schemas import ReportEvidence


def quote_text(text: str | None) -> list[str]:
    """Prefix each line of a user's text, so that it cannot imitate the mail's own lines."""
    return [f"> {line}" for line in (text or "").splitlines()]


def render_report_mail(report: Report, evidence: ReportEvidence) -> str:
    sections = [
        [f"Reporter ({evidence.reporter.id})", *quote_text(evidence.reporter.display_name)],
        [f"Reported user ({evidence.target.id})", *quote_text(evidence.target.display_name)],
        ["Reason", *quote_text(report.reason), *quote_text(report.note)],
    ]
    if job := evidence.job:
        sections.append([f"Job ({job.id})", *quote_text(job.title), *quote_text(job.description)])
    sections += [render_message(message, evidence) for message in evidence.messages]
    return "\n\n".join("\n".join(lines) for lines in sections)


def render_message(message: MessageResponse, evidence: ReportEvidence) -> list[str]:
    sender = "Reporter" if message.sender_id == evidence.reporter.id else "Reported user"
    sent_at = message.sent_at.astimezone(INDIA_TIME_ZONE)
    content = f"{message.type} {message.media.id}" if message.media else message.type
    return [
        f"{sender}, {sent_at:%Y-%m-%d %H:%M %Z}, {content}",
        *quote_text(message.quick_reply_code),
        *quote_text(message.body),
    ]
