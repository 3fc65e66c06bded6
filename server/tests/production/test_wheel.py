import subprocess
import sys
from pathlib import Path
from zipfile import ZipFile

from poetry.core.masonry.api import build_wheel

from tests.support.database import create_temporary_database
from tests.support.processes import build_environment

SERVER_DIRECTORY = Path(__file__).parents[2]
PRINT_PATH_AND_RUN_CLI = "import campus_guide.cli as cli; print(cli.__file__); cli.main()"


def test_wheel_migrates_and_imports_outside_checkout(tmp_path, monkeypatch, write_file):
    monkeypatch.chdir(SERVER_DIRECTORY)
    with ZipFile(tmp_path / build_wheel(str(tmp_path))) as wheel:
        wheel.extractall(tmp_path)
    path = write_file("campuses.csv", "id,name,lat,lng,timezone\nnorth,North,42,-88,UTC\n")

    with create_temporary_database() as database_url:
        for arguments in (["db", "upgrade"], ["import", "campuses", path]):
            output = subprocess.check_output(
                [sys.executable, "-c", PRINT_PATH_AND_RUN_CLI, *arguments],
                cwd=tmp_path,
                env=build_environment(database_url),
                text=True,
            )

    assert output == f"{tmp_path}/campus_guide/cli.py\ncampuses: 1 added, 0 changed, 0 removed\n"
