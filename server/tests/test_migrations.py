from flask_migrate import downgrade, upgrade


def test_migrations_match_the_models(run_command):
    result = run_command("db", "check")
    assert result.exit_code == 0, result.output


def test_migrations_are_reversible(app, guest):
    with app.app_context():
        downgrade(revision="base")
        upgrade()
    assert guest.get("/posts").status_code == 200


def test_post_from_revision_0001_is_searchable(app, guest, author, publish_approved):
    post = publish_approved(author, title="Café cat")
    with app.app_context():
        downgrade(revision="0001")
        upgrade()
    assert guest.list_ids("/posts", search="cafe") == [post["id"]]
