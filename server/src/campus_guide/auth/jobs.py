from datetime import UTC, datetime, timedelta
from uuid import UUID

import structlog
from procrastinate import RetryStrategy

from campus_guide.auth.codes import CODE_LIFETIME, delete_expired_codes, generate_code
from campus_guide.auth.tokens import delete_expired_tokens
from campus_guide.context import get_services
from campus_guide.database import db
from campus_guide.health.integration_status import record_integration_result
from campus_guide.integrations.mail import MailDeliveryError, Mailer, RecipientRejectedError
from campus_guide.job_queue import job_queue

# Waits 5, 10, 15 s and so on, which covers the code's lifetime.
MAIL_RETRY_STRATEGY = RetryStrategy(max_attempts=15, wait=5, linear_wait=5)
MAIL_SUBJECT = "Your Campus Guide sign-in code"
MAIL_BODY_TEMPLATE = """\
Your Campus Guide sign-in code is {code}

Enter it in the app within {lifetime_minutes} minutes. It works once.

Never share this code. If you didn't ask for it, you can ignore this email.
"""

logger = structlog.get_logger()


@job_queue.task(name="send_sign_in_code", queue="mail", retry=MAIL_RETRY_STRATEGY)
def send_sign_in_code(code_id: str) -> None:
    mailer = get_services().mailer
    if mailer is None:
        raise MailDeliveryError("SMTP_URL is not set for the worker")
    generated_code = generate_code(UUID(code_id), datetime.now(UTC))
    # Committing first makes the code valid on arrival, and holds no connection during SMTP.
    db.session.commit()
    if generated_code:
        _mail_code(mailer, *generated_code)


def _mail_code(mailer: Mailer, email: str, code: str) -> None:
    lifetime_minutes = CODE_LIFETIME // timedelta(minutes=1)
    body = MAIL_BODY_TEMPLATE.format(code=code, lifetime_minutes=lifetime_minutes)
    try:
        mailer.send_message(email, MAIL_SUBJECT, body)
    except RecipientRejectedError as error:
        logger.warning("mail_recipient_rejected", reason=str(error))
    except MailDeliveryError as error:
        logger.warning("mail_delivery_failed", reason=str(error))
        _record_mail_result(is_successful=False)
        raise
    else:
        _record_mail_result(is_successful=True)


def _record_mail_result(*, is_successful: bool) -> None:
    record_integration_result("mail", is_successful=is_successful)
    db.session.commit()


@job_queue.periodic(cron="*/10 * * * *")
@job_queue.task(name="purge_expired_credentials", queueing_lock="purge_expired_credentials")
def purge_expired_credentials(timestamp: int) -> None:
    current_time = datetime.now(UTC)
    delete_expired_codes(current_time)
    delete_expired_tokens(current_time)
    db.session.commit()
