import json
import threading
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from urllib.parse import parse_qsl, urlsplit

from tests.support.processes import wait_until


def build_feature(longitude=-87.635918, latitude=41.878876, **properties):
    return {
        "type": "Feature",
        "geometry": {"type": "Point", "coordinates": [longitude, latitude]},
        "properties": properties,
    }


class PhotonHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        url = urlsplit(self.path)
        self.server.requests.append((url.path, dict(parse_qsl(url.query))))
        wait_until(lambda: not self.server.is_unresponsive)
        self.send_response(self.server.status_code)
        self.end_headers()
        self.wfile.write(self.server.body)

    def log_message(self, *args):
        pass


class FakePhoton(ThreadingHTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), PhotonHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.reset_state()
        threading.Thread(target=self.serve_forever, daemon=True).start()

    def reset_state(self):
        self.requests = []
        self.status_code = 200
        self.is_unresponsive = False
        self.set_features(build_feature(name="Willis Tower", city="Chicago"))

    def set_features(self, *features):
        self.body = json.dumps({"type": "FeatureCollection", "features": features}).encode()
