import subprocess
from pathlib import Path

import pytest

from benchmarks.published_records import create_student_authorization
from tests.support.alert_records import create_authorization
from tests.support.processes import BIN_DIRECTORY, build_environment, find_free_port, start_api

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"
CHECKS = "not_a_server_error,content_type_conformance,response_schema_conformance"


@pytest.mark.parametrize(
    ("create_headers", "path_options"),
    [
        (lambda: create_authorization("alerts", "content"), ["--include-path-regex", "^/admin"]),
        # No worker runs here, and a sign-out would revoke the token for later requests.
        (
            create_student_authorization,
            ["--exclude-path-regex", "^/(admin|health/worker|auth/session)"],
        ),
    ],
    ids=["publishing", "app"],
)
def test_schemathesis_finds_no_failure(
    load_university, config, tmp_path, create_headers, path_options
):
    load_university(person_count=100)
    mail_variables = {"SMTP_URL": f"smtp://127.0.0.1:{find_free_port()}", "MAIL_FROM": "a@example"}
    environment = build_environment(config.database_url, **mail_variables)
    header = f"Authorization: {create_headers()['Authorization']}"

    with start_api(environment, process_count=1, stderr=subprocess.DEVNULL) as (_, base_url):
        command = [BIN_DIRECTORY / "schemathesis", "run", OPENAPI_PATH, "--url", base_url]
        command += ["--header", header, "--checks", CHECKS, *path_options]
        command += ["--phases", "coverage,fuzzing", "--max-examples", "20", "--seed", "1"]
        command += ["--suppress-health-check", "all"]
        result = subprocess.run(command, cwd=tmp_path, capture_output=True, text=True, check=False)

    assert result.returncode == 0, result.stdout
