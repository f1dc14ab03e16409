<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Bootnotes development build</title>
  <h1 id="terms">Terms of Use</h1>
  <p>A production build opens the page at <code>EXPO_PUBLIC_TERMS_URL</code>.</p>
  <h1 id="privacy">Privacy Policy</h1>
  <p>A production build opens the page at <code>EXPO_PUBLIC_PRIVACY_URL</code>.</p>
</html>
