from django.urls import path

from posy.chat import views

urlpatterns = [
    path("channels", views.ChannelListView.as_view()),
    path("channels/<uuid:channel_id>", views.ChannelView.as_view()),
    path("channels/<uuid:channel_id>/changes", views.MessageChangesView.as_view()),
    path("channels/<uuid:channel_id>/members", views.ChannelMemberListView.as_view()),
    path("channels/<uuid:channel_id>/messages", views.MessageListView.as_view()),
    path("channels/<uuid:channel_id>/playlist", views.PlaylistView.as_view()),
    path("channels/<uuid:channel_id>/playlist/<uuid:item_id>", views.PlaylistItemView.as_view()),
]
