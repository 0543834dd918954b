<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
		<title>Rhythm Companion</title>
		<link rel="icon" href="./icon.svg" />
		<link rel="stylesheet" href="./page.css" />
	</head>
	<body>
		<div id="root">
			<!-- It also has the browser read every font while the script is on its way. -->
			<p class="launch">
				<i aria-hidden="true">&#xf0387;</i><b>Rhythm Companion</b
				><span>&nbsp;<strong>&nbsp;</strong></span>
			</p>
		</div>
		<script type="module" src="./main.tsx"></script>
	</body>
</html>
