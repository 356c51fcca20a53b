"""Maps a requested language to the engine's narrative."""

# The engine selects its other locales by their primary subtag too, and defaults to English.
REGIONAL_LOCALES = frozenset({"en-AU", "en-GB", "en-US-x-pirate", "pt-BR"})
# Without a name, the engine announces a stop as the destination.
STOP_NAMES = {
    "de": "Zwischenziel",
    "en": "your stop",
    "es": "su parada",
    "fr": "votre étape",
    "it": "una tappa intermedia",
    "nl": "je tussenstop",
    "pt": "um destino intermediário",
}


def get_engine_language(language: str) -> str:
    return language if language in REGIONAL_LOCALES else language.partition("-")[0]


def get_stop_name(language: str) -> str:
    return STOP_NAMES.get(language.partition("-")[0], "")
