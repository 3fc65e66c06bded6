"""The external systems that the server calls. None means that one is not configured."""

from dataclasses import dataclass

from campus_guide.config import Config
from campus_guide.integrations.mail import Mailer, SmtpMailer
from campus_guide.integrations.push_gateway import GorushPushGateway, PushGateway
from campus_guide.integrations.vehicle_feed import HttpVehicleFeedClient, VehicleFeedClient
from campus_guide.integrations.weather import OpenMeteoClient, WeatherClient


@dataclass
class Services:
    weather_client: WeatherClient | None = None
    mailer: Mailer | None = None
    push_gateway: PushGateway | None = None
    vehicle_feed_client: VehicleFeedClient | None = None


def create_services(config: Config) -> Services:
    services = Services(vehicle_feed_client=HttpVehicleFeedClient())
    if config.weather_api_url:
        services.weather_client = OpenMeteoClient(str(config.weather_api_url))
    if config.smtp_url and config.mail_from:
        services.mailer = SmtpMailer(str(config.smtp_url), config.mail_from)
    if config.push_gateway_url and config.ios_bundle_id:
        services.push_gateway = GorushPushGateway(
            str(config.push_gateway_url), config.ios_bundle_id
        )
    return services
