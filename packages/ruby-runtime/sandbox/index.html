<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'sha256-SCRIPT_HASH' 'wasm-unsafe-eval'; worker-src blob:; connect-src 'self' file: blob:"
    />
    <title>Ruby sandbox</title>
    <script type="module" src="./page/main.ts"></script>
  </head>
</html>
