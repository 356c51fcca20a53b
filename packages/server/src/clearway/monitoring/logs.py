"""One JSON object per line on standard output, with nothing that a request supplied.

Exception messages and the arguments of libraries' log calls can quote coordinates, search text,
email addresses, tokens and client addresses, so neither is ever written.
"""

import logging
import os
import sys
from traceback import walk_tb

import structlog
from structlog.typing import EventDict, ExcInfo, Processor, WrappedLogger


def configure_logging(level: str) -> None:
    processors: list[Processor] = [
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        _add_process_id,
        structlog.processors.ExceptionRenderer(_describe_exception_chain),
    ]
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(
        processors=[*processors, renderer],
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.WriteLoggerFactory(),
        cache_logger_on_first_use=True,
    )
    formatter = structlog.stdlib.ProcessorFormatter(
        foreign_pre_chain=[_use_message_template, structlog.stdlib.add_logger_name, *processors],
        processor=renderer,
    )
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(formatter)
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.captureWarnings(True)


def _add_process_id(_logger: WrappedLogger, _method: str, entry: EventDict) -> EventDict:
    entry["pid"] = os.getpid()
    return entry


def _use_message_template(_logger: WrappedLogger, _method: str, entry: EventDict) -> EventDict:
    # asyncio appends the peer address and the exception's message on further lines.
    entry["event"] = str(entry["_record"].msg).partition("\n")[0]
    return entry


def _describe_exception_chain(exc_info: ExcInfo) -> list[dict[str, object]]:
    """Return the type and stack of the exception and of each of its causes."""
    errors: list[BaseException] = []
    error: BaseException | None = exc_info[1]
    while error is not None and error not in errors:
        errors.append(error)
        error = error.__cause__ or error.__context__
    return [
        {
            "type": f"{type(error).__module__}.{type(error).__qualname__}",
            "stack": [
                f"{frame.f_globals.get('__name__')}:{line_number} {frame.f_code.co_name}"
                for frame, line_number in walk_tb(error.__traceback__)
            ],
        }
        for error in errors
    ]
