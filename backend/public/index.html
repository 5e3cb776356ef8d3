<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1" />
		<title>Dispatcher · Fleet Driver Dispatch</title>
		<link rel="icon" href="logo.svg" />
		<link rel="stylesheet" href="theme.css" />
		<link rel="stylesheet" href="page.css" />
		<link rel="stylesheet" href="record.css" />
		<link rel="stylesheet" href="print.css" media="print" />
		<script src="main.js" type="module"></script>
	</head>
	<body></body>
</html>
