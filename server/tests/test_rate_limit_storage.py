from limits.storage import MemoryStorage

from peglight.extensions import limiter


def test_read_succeeds_when_storage_fails_after_another_thread_switched_to_the_fallback(
    member, monkeypatch
):
    def raise_connection_error(*_arguments, **_options):
        raise ConnectionError("rate limit storage is unreachable")

    monkeypatch.setattr(limiter, "_storage_dead", True)
    monkeypatch.setattr(MemoryStorage, "incr", raise_connection_error)

    assert member.get("/posts", kind="pattern").status_code == 200
