import itertools
import tempfile
from contextlib import ExitStack
from pathlib import Path

import pytest

from dev.demo_region import write_demo_region
from stress.deployment import Deployment
from stress.driver import Driver

driver_indexes = itertools.count()


@pytest.fixture(scope="module")
def deployment():
    with ExitStack() as stack:
        directory = Path(stack.enter_context(tempfile.TemporaryDirectory(prefix="rigway-stress-")))
        started_deployment = Deployment(directory, stack)
        region_path = directory / "demo.osm.pbf"
        write_demo_region(region_path)
        started_deployment.run_command("import_region", region_path)
        started_deployment.run_command("import_campgrounds", region_path)
        yield started_deployment
        print(started_deployment.read_application_logs()[-6000:])


@pytest.fixture
async def drivers(deployment):
    """Two verified Pro users, one on each API process."""
    pair = [await Driver(deployment, next(driver_indexes)).sign_in() for _ in range(2)]
    deployment.execute_sql(
        "UPDATE accounts_user SET verified = true, pro = true, pro_expires_at = '2099-01-01'"
    )
    return pair
