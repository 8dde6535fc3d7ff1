<resources>
    <string name="app_name">Privacy Notes</string>
</resources>
