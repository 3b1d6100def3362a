from django.urls import path

from posy.plans import views

urlpatterns = [
    path("me/plans", views.MyPlansView.as_view()),
    path("plans", views.PlanListView.as_view()),
    path("plans/<uuid:plan_id>", views.PlanDetailView.as_view()),
    path("plans/<uuid:plan_id>/cancel", views.CancelPlanView.as_view()),
    path("plans/<uuid:plan_id>/join", views.JoinPlanView.as_view()),
    path("plans/<uuid:plan_id>/waitlist", views.WaitlistView.as_view()),
    path("plans/<uuid:plan_id>/leave", views.LeavePlanView.as_view()),
    path("plans/<uuid:plan_id>/confirm", views.ConfirmAttendanceView.as_view()),
    path("plans/<uuid:plan_id>/requests", views.JoinRequestListView.as_view()),
    path(
        "plans/<uuid:plan_id>/requests/<uuid:user_id>/approve",
        views.ApproveJoinRequestView.as_view(),
    ),
    path(
        "plans/<uuid:plan_id>/requests/<uuid:user_id>/decline",
        views.DeclineJoinRequestView.as_view(),
    ),
    path("plans/<uuid:plan_id>/members/<uuid:user_id>", views.PlanMemberView.as_view()),
    path("plans/<uuid:plan_id>/people", views.PeopleMetView.as_view()),
    path("plans/<uuid:plan_id>/polls/<uuid:poll_id>/apply", views.ApplyPlanPollView.as_view()),
]
