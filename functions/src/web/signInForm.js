/** The markup that `public/signInForm.js` operates. It stays hidden while the page has a session. */
export const SIGN_IN_FORM_HTML = `
<section id="sign-in" class="card stack" hidden>
  <form id="email-form" class="stack" novalidate>
    <p class="secondary-text">Enter the e-mail address of your Cupside account. We’ll send you a 6-digit code.</p>
    <label>E-mail <input name="email" type="email" autocomplete="email" aria-describedby="email-error"></label>
    <p id="email-error" class="error" role="alert" hidden></p>
    <button>Send my code</button>
  </form>
  <form id="code-form" class="stack" novalidate hidden>
    <p class="secondary-text">We sent a code to <strong id="code-address"></strong>.</p>
    <label>Code <input name="code" inputmode="numeric" autocomplete="one-time-code" aria-describedby="code-error"></label>
    <p id="code-error" class="error" role="alert" hidden></p>
    <button>Sign in</button>
    <button id="restart-sign-in" type="button" class="secondary">Get a new code</button>
  </form>
</section>`;
