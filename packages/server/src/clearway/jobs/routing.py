"""Jobs for trips, routes and passes."""

from datetime import timedelta

from clearway.jobs.job import Job
from clearway.services.passes.user_passes import delete_unrenewed_passes
from clearway.services.routing.stored_routes import delete_expired_routes
from clearway.services.trips.history import cancel_abandoned_trips, delete_expired_trips

JOBS = (
    Job(cancel_abandoned_trips, timedelta(minutes=15)),
    Job(delete_expired_trips, timedelta(minutes=15)),
    Job(delete_expired_routes, timedelta(minutes=15)),
    Job(delete_unrenewed_passes, timedelta(hours=1)),
)
