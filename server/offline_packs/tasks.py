from pathlib import Path
from tempfile import TemporaryDirectory, TemporaryFile
from uuid import uuid4

from celery import shared_task
from django.core.files import File
from django.db import OperationalError

from core.region_directory import get_region_directory
from offline_packs.contents import PackContents
from offline_packs.models import OfflinePack, OfflinePackState
from offline_packs.pack_format import MAX_PACK_SIZE_BYTES, write_pack


@shared_task(autoretry_for=(OperationalError,), retry_backoff=True)
def build_pack(pack_id: str) -> None:
    """Build a queued pack, then delete the trip's older packs. A redelivery does nothing."""
    queued_packs = OfflinePack.objects.filter(id=pack_id, state=OfflinePackState.QUEUED)
    pack = queued_packs.select_related("route").first()
    if pack is None:
        return
    try:
        _store_pack_file(pack)
    except OperationalError:
        # The pack stays queued for the task's retry.
        raise
    except Exception:
        queued_packs.update(state=OfflinePackState.FAILED)
        raise
    updated_count = queued_packs.update(
        state=OfflinePackState.READY,
        file=pack.file.name,
        size_bytes=pack.size_bytes,
        manifest=pack.manifest,
    )
    if updated_count == 0:
        # During the build, the pack was deleted or another delivery completed it.
        pack.file.delete(save=False)
        return
    OfflinePack.objects.filter(trip_id=pack.trip_id, created_at__lt=pack.created_at).delete()


def _store_pack_file(pack: OfflinePack) -> None:
    contents = PackContents(pack.route, get_region_directory())
    with TemporaryDirectory() as section_directory, TemporaryFile() as pack_file:
        pack.manifest = write_pack(contents.write_sections(Path(section_directory)), pack_file)
        pack.size_bytes = pack_file.tell()
        if pack.size_bytes > MAX_PACK_SIZE_BYTES:
            raise ValueError(f"size_bytes {pack.size_bytes} exceeds {MAX_PACK_SIZE_BYTES}")
        # S3 overwrites, and a redelivered task may build the same pack at the same time.
        pack.file.save(f"{pack.id}.{uuid4().hex}.pack", File(pack_file), save=False)
