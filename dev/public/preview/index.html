<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Earshot preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview/preview.css" />
  </head>
  <body>
    <iframe title="Earshot" src="/"></iframe>
    <aside>
      <h1>Earshot preview</h1>
      <p>The phone's services are stand-ins here, and only servers on this computer load.</p>

      <h2>Test logins</h2>
      <pre id="logins"></pre>

      <h2><label for="utterance">Tap the microphone, then say</label></h2>
      <form id="utterance-form">
        <input id="utterance" value="Is the coast road faster?" required />
        <button id="say" disabled>Say</button>
      </form>

      <h2>Spoken by the system voice</h2>
      <pre id="spoken"></pre>

      <h2>Opened in another app</h2>
      <pre id="opened"></pre>

      <h2>Stand-ins</h2>
      <label
        >Microphone
        <select id="microphone">
          <option>granted</option>
          <option>denied</option>
        </select></label
      >
      <label
        >Speech provider
        <select id="speech-provider">
          <option>tone</option>
          <option>fail</option>
          <option>hang</option>
        </select></label
      >
      <label
        >Store
        <select id="billing">
          <option>success</option>
          <option>cancel</option>
          <option>failure</option>
          <option>pending</option>
        </select></label
      >
      <label
        >Biometrics
        <select id="biometrics">
          <option>succeeded</option>
          <option>cancelled</option>
          <option>unavailable</option>
        </select></label
      >
      <label
        >Storage writes
        <select id="storage">
          <option>succeed</option>
          <option>fail</option>
        </select></label
      >
    </aside>
  </body>
</html>
