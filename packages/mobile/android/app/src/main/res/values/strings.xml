<resources>
    <string name="app_name" translatable="false">Clearway</string>
    <string name="media_access_label">Clearway audio controls</string>
</resources>
