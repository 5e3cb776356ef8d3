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
		<script src="/socket.io/socket.io.min.js" defer></script>
		<script src="main.js" type="module"></script>
	</head>
	<body>
		<header class="top">
			<img src="logo.svg" alt="" width="36" height="36" />
			<h1>Dispatcher</h1>
			<span id="connection" role="status"></span>
			<button id="sign-out" type="button" hidden>Sign out</button>
		</header>

		<main id="signed-out" hidden>
			<form id="sign-in" class="card">
				<h2>Sign in</h2>
				<label>Company code <input name="companyCode" value="DEMO" required /></label>
				<label
					>Username
					<input name="username" value="dispatch" autocomplete="username" required
				/></label>
				<label
					>Password
					<input name="password" type="password" autocomplete="current-password" required
				/></label>
				<p class="muted">The service printed the password when it first started.</p>
				<p class="error" role="alert"></p>
				<button class="main">Sign in</button>
			</form>
		</main>

		<div id="signed-in" hidden>
			<nav aria-label="Transports and drivers">
				<a class="button main" href="#send">New transport</a>
				<label
					>Find a transport
					<input
						id="find"
						type="search"
						placeholder="Reference, place or label"
						maxlength="200"
						autocomplete="off"
				/></label>
				<div id="overview" class="stack"></div>
			</nav>

			<main class="stack">
				<p id="page-error" class="error" role="alert"></p>
				<button id="retry" type="button" hidden>Try again</button>

				<section id="send" class="stack" hidden>
					<h2>New transport</h2>
					<form id="send-sample" class="card">
						<h3>Send a sample</h3>
						<p class="muted">Hamburg to Lübeck: two stops, with all six kinds of task.</p>
						<label
							>Driver
							<select name="driverId"></select
						></label>
						<p class="error" role="alert"></p>
						<div class="row">
							<button class="main">Send sample transport</button>
							<button name="edit">Edit the sample first</button>
						</div>
					</form>
					<form id="send-json" class="card">
						<h3>Or paste your own</h3>
						<p class="muted">
							It needs an id that no transport has.
							<a href="fields" target="_blank">See every field</a>.
						</p>
						<label
							>Transport JSON
							<textarea name="json" class="code" rows="14" spellcheck="false"></textarea>
						</label>
						<div class="doubts" role="alert"></div>
						<p class="error" role="alert"></p>
						<div class="row"><button class="main">Send transport</button></div>
					</form>
				</section>

				<section id="change" class="stack" hidden>
					<h2>Change transport</h2>
					<form id="change-json" class="card">
						<p class="muted">
							Keep the ids of the stops and tasks that stay. To reassign it, change
							driverId. Work that is already done is kept.
							<a href="fields" target="_blank">See every field</a>.
						</p>
						<label
							>Changed JSON
							<textarea name="json" class="code" rows="24" spellcheck="false"></textarea>
						</label>
						<div class="doubts" role="alert"></div>
						<div class="conflict" role="alert"></div>
						<p class="error" role="alert"></p>
						<div class="row">
							<button class="main">Send change</button>
							<button name="cancel">Cancel</button>
						</div>
					</form>
				</section>

				<section id="transport" class="stack" hidden>
					<div id="record-opening" class="stack"></div>
					<div id="record-route"></div>
					<div id="record-rest" class="stack"></div>
				</section>

				<section id="driver" class="stack" hidden>
					<div id="driver-heading"></div>
					<div class="columns">
						<div class="stack">
							<div class="card">
								<h3>Messages</h3>
								<div
									id="driver-messages"
									class="thread"
									role="log"
									aria-label="Messages"
									tabindex="0"
								></div>
								<form id="send-message">
									<label>Message <textarea name="text" rows="2"></textarea></label>
									<label>Files <input name="files" type="file" multiple /></label>
									<label
										>Position
										<input
											name="position"
											placeholder="53.5228, 10.0712"
											autocomplete="off"
									/></label>
									<p class="error" role="alert"></p>
									<div class="row"><button class="main">Send message</button></div>
								</form>
							</div>
							<div class="card">
								<h3>Refuel directives</h3>
								<div id="driver-directives"></div>
								<form id="send-directive">
									<label>Station <input name="stationName" required /></label>
									<div class="pairs">
										<label
											>Latitude <input name="lat" inputmode="decimal" required
										/></label>
										<label
											>Longitude <input name="lon" inputmode="decimal" required
										/></label>
										<label
											>Most litres <input name="maxLitres" inputmode="decimal" required
										/></label>
										<label
											>Valid until
											<input name="validUntil" type="datetime-local" required
										/></label>
									</div>
									<p class="error" role="alert"></p>
									<div class="row"><button class="main">Send directive</button></div>
								</form>
							</div>
						</div>
						<div id="driver-log" class="stack"></div>
					</div>
				</section>
			</main>
		</div>

		<dialog id="receipt" aria-labelledby="receipt-title">
			<div class="card">
				<form method="dialog">
					<div class="row">
						<h2 id="receipt-title" class="grow">Receipt</h2>
						<button id="print-receipt" type="button" class="main">Print</button>
						<button>Close</button>
					</div>
				</form>
				<p class="error" role="alert"></p>
				<div id="receipt-page"></div>
			</div>
		</dialog>

		<dialog id="withdraw" aria-labelledby="withdraw-title">
			<form id="confirm-withdraw" class="card">
				<h2 id="withdraw-title">Withdraw this transport?</h2>
				<p>The driver is told, and work that is already done stays in the record.</p>
				<p class="error" role="alert"></p>
				<div class="row">
					<button name="cancel">Keep it</button>
					<button class="danger">Withdraw transport</button>
				</div>
			</form>
		</dialog>
	</body>
</html>
