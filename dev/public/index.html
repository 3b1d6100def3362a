<!doctype html>
<!-- This page has no body element, because Expo would add the release entry point to it. -->
<meta http-equiv="refresh" content="0; url=/preview.html" />
<title>Posy preview</title>
