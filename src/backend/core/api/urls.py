"""Routes under /api/v1."""

from django.urls import path

from core.api import (
    accounts,
    ads,
    clips,
    config,
    credits,
    jobs,
    products,
    projects,
    uploads,
    voices,
)

urlpatterns = [
    path("auth/code/request", accounts.SignInCodeRequestView.as_view()),
    path("auth/code/verify", accounts.SignInCodeVerificationView.as_view()),
    path("auth/apple", accounts.AppleSignInView.as_view()),
    path("auth/signout", accounts.SignOutView.as_view()),
    path("account", accounts.AccountView.as_view()),
    path("config", config.ConfigView.as_view()),
    path("products", products.ProductListView.as_view()),
    path("products/lookup", products.ProductLookupView.as_view()),
    path("products/<uuid:product_id>", products.ProductView.as_view()),
    path("uploads", uploads.UploadListView.as_view()),
    path("uploads/<uuid:upload_id>", uploads.UploadView.as_view()),
    path("uploads/<uuid:upload_id>/complete", uploads.UploadCompletionView.as_view()),
    path("clips", clips.ClipListView.as_view()),
    path("clips/<uuid:clip_id>", clips.ClipView.as_view()),
    path("clips/<uuid:clip_id>/usage", clips.ClipUsageView.as_view()),
    path("voices", voices.VoiceListView.as_view()),
    path("projects", projects.ProjectListView.as_view()),
    path("projects/<uuid:project_id>", projects.ProjectView.as_view()),
    path("ads/<uuid:ad_id>", ads.AdView.as_view()),
    path("ads/<uuid:ad_id>/timeline", ads.TimelineView.as_view()),
    path("ads/<uuid:ad_id>/approve", ads.ApprovalView.as_view()),
    path("ads/<uuid:ad_id>/export", ads.ExportView.as_view()),
    path("ads/<uuid:ad_id>/render", ads.RenderView.as_view()),
    path("ads/<uuid:ad_id>/retry", ads.RetryView.as_view()),
    path("ads/<uuid:ad_id>/caption", ads.CaptionView.as_view()),
    path("ads/<uuid:ad_id>/revoice", jobs.RevoiceView.as_view()),
    path("ads/<uuid:ad_id>/voice", jobs.VoiceChangeView.as_view()),
    path("jobs/<uuid:job_id>", jobs.JobView.as_view()),
    path("credits/ledger", credits.LedgerView.as_view()),
]
