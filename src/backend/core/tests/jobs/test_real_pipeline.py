from core.factories import ProductFactory
from core.tests.helpers import download_file, fetch_ad, start_project, upload_file
from engine.footage.probe import probe_clip
from engine.tests.media import build_video


def test_uploaded_clip_becomes_a_voiced_vertical_video(user, client, worker, tmp_path):
    video_bytes = build_video(tmp_path / "clip.mp4", duration_sec=4, color="orange").read_bytes()
    ids = {"upload_id": upload_file(user, video_bytes), "product_id": ProductFactory(user=user).id}
    client.post("/api/v1/clips", {**ids, "source": "imported"})
    project = start_project(user, clip=user.clips.get())

    worker.run_all("ingest", "default", "render")

    output_path = tmp_path / "ad.mp4"
    output_path.write_bytes(download_file(fetch_ad(client, project.ads.get())["video_url"]))
    probe = probe_clip(output_path)
    assert (probe.width, probe.height, probe.has_audio) == (1080, 1920, True)
    assert 12_000 <= probe.duration_ms <= 18_000
