<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Longhand</title>
    <style>
      html {
        height: 100%;
        overflow: hidden;
        background: #cbd5e1;
      }
      /* The body is the phone. Its transform confines sheets, which are fixed. */
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        transform: translateZ(0);
      }
      #root {
        display: flex;
        height: 100%;
      }
      #dev-panel {
        position: fixed;
        inset: 0;
        display: none;
      }
      #dev-panel.open {
        display: flex;
      }
      #dev-button {
        position: fixed;
        top: 0;
        left: calc(50% - 22px);
        width: 44px;
        padding: 2px 0;
        border: 0;
        border-radius: 0 0 8px 8px;
        background: #475569;
        color: #fff;
        font: 11px sans-serif;
        cursor: pointer;
      }
      @media (min-width: 900px) {
        body,
        #dev-panel {
          position: fixed;
          inset: 0 auto;
          height: min(844px, 100% - 32px);
          margin-block: auto;
        }
        body {
          left: max(16px, 50% - 610px);
          width: 390px;
          border-radius: 28px;
        }
        #dev-panel {
          display: flex;
          left: max(422px, 50% - 204px);
          right: max(16px, 50% - 610px);
        }
        #dev-button {
          display: none;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
