from django.urls import include, path

urlpatterns = [path("", include("panebook.api.urls"))]

handler400 = "panebook.api.core.errors.handle_bad_request"
handler404 = "panebook.api.core.errors.handle_not_found"
handler500 = "panebook.api.core.errors.handle_server_error"
