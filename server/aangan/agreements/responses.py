from aangan.agreements.schemas import AgreementParty, AgreementResponse, AgreementTerms
from aangan.models import Agreement


def build_agreement_response(agreement: Agreement) -> AgreementResponse:
    return AgreementResponse(
        id=agreement.id,
        application_id=agreement.application_id,
        job_id=agreement.job_id,
        job_title=agreement.job_title,
        job_category=agreement.job_category,
        area_label=agreement.area_label,
        address_line=agreement.address_line,
        homeowner=AgreementParty.model_validate(agreement.homeowner),
        professional=AgreementParty.model_validate(agreement.professional),
        is_professional_verified=agreement.is_professional_verified,
        terms=AgreementTerms.model_validate(agreement),
        status=agreement.effective_status,
        version=agreement.version,
        is_amendment=agreement.is_amendment,
        homeowner_signed_at=agreement.homeowner_signed_at,
        professional_signed_at=agreement.professional_signed_at,
        decline_reason=agreement.decline_reason,
        decline_note=agreement.decline_note,
        end_date=agreement.end_date,
        end_reason=agreement.end_reason,
        ended_by_id=agreement.ended_by_id,
        created_at=agreement.created_at,
    )
