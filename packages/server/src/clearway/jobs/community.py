"""Jobs for accounts and reports."""

from clearway.jobs.job import Job

JOBS: tuple[Job, ...] = ()
