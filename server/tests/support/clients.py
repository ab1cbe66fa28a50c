"""Clients that act through the public routes, as the app and a moderator's browser do."""

import re
import uuid
from io import BytesIO

from PIL import Image

PATTERN_DATA = {"width": 5, "height": 5, "codes": ["A1"] * 20 + [None] * 5}


def encode_image(image=None, image_format="PNG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (32, 24), "red")).save(output, image_format, **options)
    return output.getvalue()


def build_post_body(image_key, **overrides):
    """Build a pattern post. An override of None omits the field."""
    body = {
        "idempotencyKey": str(uuid.uuid4()),
        "kind": "pattern",
        "title": "Ginger cat",
        "category": "pets",
        "imageKey": image_key,
        "patternData": PATTERN_DATA,
    }
    return {name: value for name, value in (body | overrides).items() if value is not None}


class ApiClient:
    """A guest, or a member if `session` is the response of POST /auth/session."""

    def __init__(self, app, session=None):
        self.app = app
        self.token = session and session["token"]
        self.id = session and session["account"]["id"]
        self.headers = {"Authorization": f"Bearer {self.token}"} if session else {}

    def send(self, method, path, **options):
        client = self.app.test_client()
        return client.open(path, method=method, headers=self.headers, buffered=True, **options)

    def get(self, path, **query):
        return self.send("GET", path, query_string=query)

    def post(self, path, body):
        return self.send("POST", path, json=body)

    def put(self, path):
        return self.send("PUT", path)

    def delete(self, path):
        return self.send("DELETE", path)

    def update_account(self, **body):
        return self.send("PATCH", "/account", json=body)

    def send_upload(self, content):
        return self.send("POST", "/media", data={"image": (BytesIO(content), "../photo.png")})

    def upload_image(self, content=None):
        return self.send_upload(content or encode_image()).json["imageKey"]

    def send_post(self, **overrides):
        return self.post("/posts", build_post_body(self.upload_image(), **overrides))

    def publish_post(self, **overrides):
        response = self.send_post(**overrides)
        assert response.status_code == 201, response.json
        return response.json

    def file_report(self, **target):
        return self.post("/reports", {"reason": "spam", **target})

    def list_ids(self, path, **query):
        return [item["id"] for item in self.get(path, **query).json["items"]]

    def list_paged_ids(self, path, **query):
        """Follow the cursors to the last page, with two items per page."""
        ids, cursor = [], ""
        while cursor is not None:
            page = self.get(path, limit=2, cursor=cursor, **query).json
            ids += [item["id"] for item in page["items"]]
            cursor = page["nextCursor"]
        return ids


class ModeratorBrowser:
    def __init__(self, app):
        self.client = app.test_client()

    def get(self, path):
        return self.client.get(path, follow_redirects=True, buffered=True)

    def submit_form(self, path, **fields):
        page = self.client.get("/moderation/sign-in").text
        csrf_token = re.search(r'name="csrf_token" value="([^"]+)"', page)[1]
        data = {"csrf_token": csrf_token, **fields}
        return self.client.post(path, data=data, follow_redirects=True)

    def decide_item(self, kind, item_id, action, reason="Not bead art"):
        return self.submit_form(f"/moderation/{kind}/{item_id}/{action}", reason=reason)

    def list_item_ids(self, kind=""):
        return re.findall(r'id="item-([^"]+)"', self.get(f"/moderation?kind={kind}").text)

    def decide_profile_change(self, action):
        (change_id,) = self.list_item_ids("profile")
        return self.decide_item("profile", change_id, action)


def extract_token(mail_body):
    return re.search(r"token=(\S+)", mail_body)[1]


def get_error(response):
    return response.status_code, response.json["code"]
