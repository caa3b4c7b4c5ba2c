"""Development entry, upstream stand-ins and the sample region."""
