"""Flask extension instances. create_app binds them to the application."""

from flask_jwt_extended import JWTManager
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_mail import Mail
from flask_migrate import Migrate
from flask_socketio import SocketIO
from flask_sqlalchemy import SQLAlchemy
from flask_wtf import CSRFProtect

from peglight.common.models import Model

csrf = CSRFProtect()
db = SQLAlchemy(metadata=Model.metadata, session_options={"expire_on_commit": False})
jwt_manager = JWTManager()
limiter = Limiter(get_remote_address)
mail = Mail()
migrate = Migrate()
socketio = SocketIO()
