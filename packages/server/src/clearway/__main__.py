"""`python -m clearway`, which equals the `clearway` command."""

from clearway.cli import main

main()
