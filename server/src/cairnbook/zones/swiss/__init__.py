"""Official Swiss restriction data: the geo.admin.ch layers and the bulk file of wildlife rest zones."""
