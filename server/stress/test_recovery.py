import re
import shutil
import subprocess

import pytest

from stress.deployment import SERVER_DIRECTORY
from stress.processes import wait_until


def read_documented_scripts():
    """Return the backup script and the restore script of the deployment guide."""
    guide = (SERVER_DIRECTORY.parent / "docs/deployment.md").read_text()
    return re.findall(r"```sh\n(.*?)```", guide.split("## Backup and restore")[1], re.DOTALL)


def run_script(deployment, script, **variables):
    endpoint = {"AWS_ENDPOINT_URL": deployment.environment["S3_ENDPOINT_URL"]}
    environment = deployment.environment | endpoint | variables
    subprocess.run(["sh", "-ec", script], cwd=deployment.directory, env=environment, check=True)


async def test_pack_of_a_killed_worker_is_completed_by_the_next_one(deployment, drivers):
    driver = drivers[0]
    # The build cannot finish while the store does not answer.
    with deployment.s3.pause():
        pack_id = await driver.request_pack()
        wait_until(deployment.count_running_jobs, "The worker taking the job")
        deployment.worker.kill()

    deployment.worker.start()

    assert await driver.is_first_chunk_intact(await driver.wait_for_pack(pack_id))


@pytest.mark.skipif(shutil.which("aws") is None, reason="The aws command is not installed")
async def test_restored_backup_serves_the_same_session_photo_and_pack(deployment, drivers):
    driver = drivers[0]
    photo_path = await driver.publish_photo()
    photo = (await driver.http.get(photo_path)).content
    pack = await driver.wait_for_pack(await driver.request_pack())
    backup_script, restore_script = read_documented_scripts()
    run_script(deployment, backup_script)
    deployment.execute_sql("CREATE DATABASE restored")
    deployment.create_bucket("restored")
    database_url = deployment.environment["DATABASE_URL"].removesuffix("postgres") + "restored"
    variables = {"DATABASE_URL": database_url, "S3_BUCKET": "restored"}

    run_script(deployment, restore_script, **variables)
    driver.http.base_url = f"http://127.0.0.1:{deployment.start_api('api-restored', **variables)}"

    assert (await driver.http.get(photo_path)).content == photo
    assert await driver.is_first_chunk_intact(pack)
