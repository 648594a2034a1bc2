<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Pledgeline</title>
    <link rel="stylesheet" href="popup/theme.css" />
    <link rel="stylesheet" href="popup/popup.css" />
    <script type="module" src="popup/main.js"></script>
  </head>
  <body>
    <header>
      <img src="icons/128.png" alt="" width="32" height="32" />
      <div><strong>Pledgeline</strong><span id="campaign-name"></span></div>
      <button id="unpair" class="plain" type="button" hidden>Unpair</button>
    </header>
    <main></main>

    <template id="pairing-form">
      <form novalidate>
        <div class="content">
          <div class="hero">
            <h1>Pair this browser</h1>
            <p>
              In the Pledgeline app, open Extension inbox and tap Pair a browser. Then type what it shows.
            </p>
          </div>
          <div class="notices" role="status"></div>
          <div class="field">
            <label
              ><span>Server address</span
              ><input name="serverUrl" type="url" spellcheck="false" autocomplete="off"
            /></label>
          </div>
          <div class="field">
            <label
              ><span>Pairing code</span><input name="code" class="code" spellcheck="false" autocomplete="off"
            /></label>
          </div>
        </div>
        <footer><button class="primary" type="submit">Pair browser</button></footer>
      </form>
    </template>

    <template id="profile-form">
      <form novalidate autocomplete="off" aria-label="Contact">
        <div class="notices inset" role="status"></div>
        <div class="content grid">
          <div class="field">
            <label><span>First name</span><input name="firstName" class="name" /></label>
          </div>
          <div class="field">
            <label><span>Last name</span><input name="lastName" class="name" /></label>
          </div>
          <button name="addPhone" class="add-phone" type="button">Add a phone</button>
          <div class="field wide">
            <label><span>Email</span><input name="email" type="email" /></label>
          </div>
          <div class="field">
            <label><span>Employer</span><input name="employer" /></label>
          </div>
          <div class="field">
            <label><span>NGP ID</span><input name="externalId" spellcheck="false" /></label>
          </div>
          <div class="field ask">
            <label><span>Ask</span><input name="askCents" inputmode="decimal" placeholder="$" /></label>
          </div>
          <div class="field notes">
            <label><span>Prep notes</span><textarea name="prepNotes" rows="2"></textarea></label>
          </div>
        </div>
        <footer><button class="primary" type="submit">Add to Pledgeline</button></footer>
      </form>
    </template>

    <template id="phone-field">
      <div class="field">
        <label><span></span><input name="phones" type="tel" /></label>
      </div>
    </template>

    <template id="notice"
      ><p class="notice"><strong></strong><span></span></p
    ></template>

    <template id="field-error"><p class="field-error"></p></template>

    <template id="not-a-profile">
      <section class="state">
        <svg class="accent" viewBox="0 0 24 24" aria-hidden="true">
          <circle cx="12" cy="8" r="4" />
          <path d="M4.5 20c1-3.5 4-5 7.5-5s6.5 1.5 7.5 5" />
        </svg>
        <h1>Open a contact in NGP</h1>
        <p>This page isn't a contact profile. Go to a donor's page, then click Pledgeline again.</p>
      </section>
    </template>

    <template id="sent">
      <section class="state" role="status">
        <svg class="success" viewBox="0 0 24 24" aria-hidden="true"><path d="m5 12.5 4.5 4.5L19 7.5" /></svg>
        <h1></h1>
        <p>Add the call to a session from the Extension inbox in the app.</p>
        <button class="primary" type="button">Done</button>
      </section>
    </template>

    <template id="unpair-confirmation">
      <section class="state">
        <svg class="danger" viewBox="0 0 24 24" aria-hidden="true"><path d="m6 6 12 12M18 6 6 18" /></svg>
        <h1>Unpair this browser?</h1>
        <p>You'll need a new code from the app to add calls again.</p>
        <button name="confirm" class="primary destructive" type="button">Unpair browser</button>
        <button name="cancel" class="plain" type="button">Cancel</button>
      </section>
    </template>
  </body>
</html>
