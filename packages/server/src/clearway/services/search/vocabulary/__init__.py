"""The words, terms, kinds of place and house numbers that indexing and querying share."""
