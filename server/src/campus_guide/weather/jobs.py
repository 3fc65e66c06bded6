from campus_guide.context import get_services
from campus_guide.job_queue import job_queue
from campus_guide.weather.refresh import refresh_due_readings


# Checks every minute, and so at worker start: a new campus or a failed fetch does not wait for
# the whole refresh interval.
@job_queue.periodic(cron="* * * * *")
@job_queue.task(name="refresh_weather", lock="refresh_weather", queueing_lock="refresh_weather")
def refresh_weather(timestamp: int) -> None:
    if client := get_services().weather_client:
        refresh_due_readings(client)
