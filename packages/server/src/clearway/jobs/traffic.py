"""Jobs for live and learned speeds."""

from clearway.jobs.job import Job

JOBS: tuple[Job, ...] = ()
