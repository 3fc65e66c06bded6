import re
import subprocess
from pathlib import Path

from campus_guide.api_keys.keys import create_api_key
from campus_guide.database import db
from tests.support.processes import build_environment, start_api
from tests.support.records import create_campus

GUIDE_PATH = Path(__file__).parents[3] / "docs" / "publishing.md"


def test_requests_in_publishing_guide_succeed(config):
    create_campus("north")
    api_key = create_api_key("back-office", ["content"])
    db.session.commit()
    scripts = re.findall(r"```sh\n(.*?)```", GUIDE_PATH.read_text(), re.DOTALL)
    environment = build_environment(config.database_url, API_KEY=api_key)

    with start_api(environment, process_count=1) as (_, base_url):
        environment["API_URL"] = base_url
        exit_codes = [subprocess.call(["sh", "-c", script], env=environment) for script in scripts]

    assert exit_codes == [0, 0, 0, 0]
