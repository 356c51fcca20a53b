"""The present condition of each edge, as one worker holds it in memory."""
