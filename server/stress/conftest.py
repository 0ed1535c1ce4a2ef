import tempfile
from contextlib import ExitStack
from pathlib import Path

import pytest

from dev.demo_region import write_demo_region
from stress.deployment import Deployment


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
