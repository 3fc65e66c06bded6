"""The command groups on which each feature's commands.py registers its commands."""

from flask.cli import AppGroup

cli = AppGroup("campus-guide", help="Run and administer the Campus Guide server.")
import_group = AppGroup("import", help="Load the university's data from files.")
cli.add_command(import_group)
