pytest_plugins = ["tests.support.fixtures", "tests.support.live_fixtures"]
