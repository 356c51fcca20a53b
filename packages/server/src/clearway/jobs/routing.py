"""Jobs for trips, routes and passes."""

from clearway.jobs.job import Job

JOBS: tuple[Job, ...] = ()
