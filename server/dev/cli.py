"""The development application for the Flask CLI: `flask --app dev.cli db migrate`."""

from dev.app import create_dev_app
from dev.database import get_database_url
from dev.server import MEDIA_ROOT

database_url = get_database_url()
app = create_dev_app(database_url, MEDIA_ROOT / str(database_url.database), "http://localhost")
