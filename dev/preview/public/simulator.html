<!doctype html>
<html lang="en-GB">
  <meta charset="utf-8" />
  <title>Shoreward preview</title>
  <style>
    :root {
      color-scheme: light dark;
      font:
        14px/1.4 system-ui,
        sans-serif;
    }
    body {
      display: flex;
      justify-content: center;
      gap: 32px;
      margin: 24px;
      background: light-dark(#dce2ec, #05090f);
    }
    iframe {
      flex: none;
      width: 390px;
      height: 844px;
      border: 8px solid #1c2534;
      border-radius: 48px;
    }
    #panel {
      width: 420px;
      max-height: 860px;
      overflow-y: auto;
    }
    section {
      display: flex;
      flex-wrap: wrap;
      align-items: center;
      gap: 8px 12px;
      margin-bottom: 12px;
      padding: 16px;
      border-radius: 16px;
      background: Canvas;
    }
    h2,
    ol {
      width: 100%;
      margin: 0;
      padding: 0;
      font-size: inherit;
      list-style: none;
    }
    li {
      padding: 8px 0;
      border-top: 1px solid #8884;
      overflow-wrap: anywhere;
    }
    button,
    select {
      padding: 6px 10px;
    }
  </style>
  <iframe src="/" title="Phone"></iframe>
  <div id="panel"></div>
</html>
